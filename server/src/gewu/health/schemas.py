from typing import Literal

from pydantic import Field

from gewu.schemas import Schema


class Health(Schema):
    status: Literal["ok", "degraded"] = Field(
        description="`degraded` while Redis or the worker of an inference queue is down."
    )
    database: Literal["ok"] = Field(description="With PostgreSQL down, the response is a 503.")
    broker: Literal["ok", "unavailable"]
    engines: dict[str, str] = Field(description="The engine in use, by inference job.")
