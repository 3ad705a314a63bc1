import asyncio
from base64 import b64encode
from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Literal, Protocol

from aiohttp import ClientError, ClientResponse, ClientSession, TCPConnector
from aiohttp.http import HttpProcessingError
from pydantic import AliasPath, BaseModel, Field, ValidationError

DEFAULT_IDLE_TIMEOUT_SECONDS = 30.0


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    text: str = field(repr=False)
    jpeg_image: bytes | None = field(default=None, repr=False)


class ChatModelError(Exception):
    """The model produced no complete reply. The message holds no conversation text."""


class ChatModel(Protocol):
    def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str]:
        """Yield the reply to `messages` in non-empty chunks. Raises ChatModelError."""

    async def aclose(self) -> None:
        """Close the connections. They belong to the event loop that first streamed a reply."""


class _Choice(BaseModel):
    content: str | None = Field(default=None, validation_alias=AliasPath("delta", "content"))
    finish_reason: str | None = None


class _Chunk(BaseModel):
    choices: list[_Choice] | None = None
    error: object = None


class OpenAiChatModel:
    """A client of any endpoint that implements OpenAI's `POST /chat/completions`.

    It reads the stream with aiohttp. The `openai` package spends enough CPU time on each token
    that open replies slow the other requests of the process.
    """

    def __init__(
        self,
        *,
        base_url: str,
        model_name: str,
        api_key: str,
        idle_timeout_seconds: float = DEFAULT_IDLE_TIMEOUT_SECONDS,
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._headers = {"Authorization": f"Bearer {api_key}"}
        self._model_name = model_name
        self._idle_timeout_seconds = idle_timeout_seconds
        self._session: ClientSession | None = None

    async def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str]:
        """Make one attempt only, since the student is waiting and has a Retry button."""
        is_finished = False
        try:
            async with await self._send_request(messages) as response:
                if response.status != HTTPStatus.OK:
                    raise ChatModelError(f"endpoint returned status_code={response.status}")
                while chunk := await self._read_chunk(response):
                    for choice in chunk.choices or []:
                        if choice.content:
                            yield choice.content
                        is_finished = is_finished or bool(choice.finish_reason)
        except (ClientError, HttpProcessingError, TimeoutError, ValidationError) as error:
            # The cause can quote the reply, so it is dropped.
            raise ChatModelError(f"request raised {type(error).__name__}") from None
        if not is_finished:
            raise ChatModelError("stream ended without a finish_reason")

    async def aclose(self) -> None:
        if self._session:
            await self._session.close()
            self._session = None

    async def _send_request(self, messages: Sequence[ChatMessage]) -> ClientResponse:
        # A session needs a running event loop. Its default limit is 100 concurrent replies.
        self._session = self._session or ClientSession(connector=TCPConnector(limit=0))
        encoded_messages = [_encode_message(message) for message in messages]
        async with asyncio.timeout(self._idle_timeout_seconds):
            return await self._session.post(
                self._url,
                headers=self._headers,
                json={"model": self._model_name, "messages": encoded_messages, "stream": True},
                allow_redirects=False,
            )

    async def _read_chunk(self, response: ClientResponse) -> _Chunk | None:
        """Return the next server-sent event's chunk, or None at the end of the stream."""
        # aiohttp cancels its own read timeout after an invalid HTTP body, and then waits forever.
        async with asyncio.timeout(self._idle_timeout_seconds):
            async for line in response.content:
                field_name, _, value = line.strip().partition(b":")
                if field_name == b"data" and value:
                    return _parse_chunk(value.strip())
        return None


def _parse_chunk(data: bytes) -> _Chunk | None:
    if data == b"[DONE]":
        return None
    chunk = _Chunk.model_validate_json(data)
    if chunk.error:
        raise ChatModelError("stream reported an error")
    return chunk


def _encode_message(message: ChatMessage) -> dict[str, object]:
    if message.jpeg_image is None:
        return {"role": message.role, "content": message.text}

    data_url = f"data:image/jpeg;base64,{b64encode(message.jpeg_image).decode()}"
    parts: list[object] = [{"type": "image_url", "image_url": {"url": data_url}}]
    if message.text:
        parts.append({"type": "text", "text": message.text})
    return {"role": message.role, "content": parts}
