import asyncio
from base64 import b64encode
from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass, field
from typing import Literal, Protocol

from aiohttp import ClientError
from openai import APIStatusError, AsyncOpenAI, AsyncStream, DefaultAioHttpClient, OpenAIError
from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam
from pydantic import AliasPath, BaseModel, Field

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


class OpenAiChatModel:
    """A client of any endpoint that implements OpenAI's `POST /chat/completions`."""

    def __init__(
        self,
        *,
        base_url: str,
        model_name: str,
        api_key: str,
        idle_timeout_seconds: float = DEFAULT_IDLE_TIMEOUT_SECONDS,
    ) -> None:
        # The student is waiting and has a Retry button, so a failure is reported at once.
        self._client = AsyncOpenAI(
            base_url=base_url,
            api_key=api_key,
            # aiohttp cancels its read timeout after an invalid HTTP body and then waits forever,
            # so this class applies the timeout.
            timeout=None,
            max_retries=0,
            # It reads a chunk with about half the CPU time of the default transport.
            http_client=DefaultAioHttpClient(),
        )
        self._model_name = model_name
        self._idle_timeout_seconds = idle_timeout_seconds

    async def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str]:
        is_finished = False
        try:
            async with await self._open_stream(messages) as stream:
                while chunk := await self._read_chunk(stream):
                    for choice in chunk.choices or []:
                        if choice.content:
                            yield choice.content
                        is_finished = is_finished or bool(choice.finish_reason)
        except APIStatusError as error:
            # The response body can quote the prompt, so the cause is dropped.
            raise ChatModelError(f"endpoint returned status_code={error.status_code}") from None
        except (OpenAIError, ClientError, TimeoutError, ValueError) as error:
            # Invalid HTTP raises ClientError, and a chunk that does not parse raises ValueError.
            raise ChatModelError(f"request raised {type(error).__name__}") from None
        if not is_finished:
            raise ChatModelError("stream ended without a finish_reason")

    async def aclose(self) -> None:
        await self._client.close()

    async def _open_stream(self, messages: Sequence[ChatMessage]) -> AsyncStream[object]:
        encoded_messages = [_encode_message(message) for message in messages]
        async with asyncio.timeout(self._idle_timeout_seconds):
            # `chat.completions.create` validates no chunk, and builds each one slowly in Python.
            return await self._client.post(
                "/chat/completions",
                body={"model": self._model_name, "messages": encoded_messages, "stream": True},
                cast_to=object,
                stream=True,
                stream_cls=AsyncStream[object],
            )

    async def _read_chunk(self, stream: AsyncStream[object]) -> _Chunk | None:
        try:
            async with asyncio.timeout(self._idle_timeout_seconds):
                return _Chunk.model_validate(await anext(stream))
        except StopAsyncIteration:
            return None


def _encode_message(message: ChatMessage) -> ChatCompletionMessageParam:
    if message.role == "system":
        return {"role": "system", "content": message.text}
    if message.role == "assistant":
        return {"role": "assistant", "content": message.text}
    if message.jpeg_image is None:
        return {"role": "user", "content": message.text}

    data_url = f"data:image/jpeg;base64,{b64encode(message.jpeg_image).decode()}"
    parts: list[ChatCompletionContentPartParam] = [
        {"type": "image_url", "image_url": {"url": data_url}}
    ]
    if message.text:
        parts.append({"type": "text", "text": message.text})
    return {"role": "user", "content": parts}
