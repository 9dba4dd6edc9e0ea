"""A real worker with one small engine. Run as a module, it serves the interactive queue."""

import os
import signal
from typing import Literal

from gewu import worker
from gewu.errors import InvalidInputError
from gewu.inference.engines import register_engine
from gewu.inference.jobs import InferenceJob
from gewu.localization import LocalizedText
from gewu.queues import Queue
from gewu.schemas import Schema
from gewu.settings import Settings


class Echo(Schema):
    action: Literal["echo", "refuse", "raise", "kill"] = "echo"
    text: str = ""
    data: bytes = b""


class EchoRefusedError(InvalidInputError):
    code = "echo_refused"
    message = LocalizedText(en="At most {limit}.", zh="最多 {limit}。")


class EchoEngine:
    name = "echo 1.0"

    def run(self, session, request):
        if request.action == "refuse":
            raise EchoRefusedError(limit=3)
        if request.action == "raise":
            raise KeyError(request.text)
        if request.action == "kill":
            os.kill(os.getpid(), signal.SIGKILL)
        return request


ECHO = InferenceJob("echo", Queue.INTERACTIVE, Echo, Echo)

if __name__ == "__main__":
    worker.TASK_MODULES[ECHO.queue] = []
    register_engine(ECHO, lambda session, settings: EchoEngine())
    worker.run_worker(Settings(), ECHO.queue, concurrency=1)
