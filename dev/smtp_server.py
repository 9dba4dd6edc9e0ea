"""The development SMTP server. It prints each sign-in code instead of delivering it."""

import argparse
import asyncio
import contextlib
import email
import email.policy
import os
import re
from pathlib import Path
from urllib.parse import quote

from aiosmtpd.smtp import SMTP, Envelope, Session


class CodePrinter:
    def __init__(self, output_directory: Path | None) -> None:
        self._output_directory = output_directory

    async def handle_DATA(  # noqa: N802 (aiosmtpd finds the hook by this name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        subject = email.message_from_bytes(content, policy=email.policy.default)["Subject"]
        [code] = re.findall(r"\d{6}", subject)
        [recipient] = envelope.rcpt_tos
        print(f"Sign-in code for {recipient}: {code}", flush=True)
        if self._output_directory:
            self._output_directory.mkdir(parents=True, exist_ok=True)
            (self._output_directory / quote(recipient, safe="@")).write_text(code)
        return "250 OK"


async def serve_smtp(port: int, printer: CodePrinter) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(printer, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, help="default: SMTP_PORT")
    parser.add_argument(
        "--output-directory", type=Path, help="also write each code to a file named by its address"
    )
    arguments = parser.parse_args()
    port = arguments.port or int(os.environ["SMTP_PORT"])
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(port, CodePrinter(arguments.output_directory)))


if __name__ == "__main__":
    main()
