"""An API client that times each request."""

import time
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

import httpx2
from pydantic import TypeAdapter

BodyT = TypeVar("BodyT")


@dataclass(frozen=True)
class TimedResponse(Generic[BodyT]):
    body: BodyT
    seconds: float


class TimedClient:
    def __init__(self, http_client: httpx2.Client) -> None:
        self._http_client = http_client

    def send_request(
        self,
        method: str,
        path: str,
        body_type: type[BodyT],
        *,
        params: Mapping[str, str] | None = None,
        json: object = None,
        files: Mapping[str, bytes] | None = None,
    ) -> TimedResponse[BodyT]:
        """Return the response parsed as `body_type`. A rate limit is waited out, untimed."""
        while True:
            response = self._http_client.request(
                method, path, params=params, json=json, files=files
            )
            if response.status_code != httpx2.codes.TOO_MANY_REQUESTS:
                break
            time.sleep(int(response.headers["Retry-After"]))
        body = TypeAdapter(body_type).validate_json(response.raise_for_status().content)
        return TimedResponse(body, response.elapsed.total_seconds())
