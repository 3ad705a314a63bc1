from base64 import b64encode
from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass, field
from json import JSONDecodeError
from typing import Literal, Protocol

from openai import APIStatusError, AsyncOpenAI, OpenAIError
from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam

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
        client = AsyncOpenAI(
            base_url=base_url, api_key=api_key, timeout=idle_timeout_seconds, max_retries=0
        )
        self._completions = client.chat.completions
        self._model_name = model_name

    async def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str]:
        is_finished = False
        try:
            async with await self._completions.create(
                model=self._model_name, messages=map(_encode_message, messages), stream=True
            ) as chunks:
                async for chunk in chunks:
                    # The client does not validate chunks, and endpoints send null for any part.
                    for choice in chunk.choices or []:
                        if choice.delta and choice.delta.content:
                            yield choice.delta.content
                        is_finished = is_finished or choice.finish_reason is not None
        except APIStatusError as error:
            # The response body can quote the prompt, so the cause is dropped.
            raise ChatModelError(f"endpoint returned status_code={error.status_code}") from None
        except (OpenAIError, JSONDecodeError) as error:
            raise ChatModelError(f"request raised {type(error).__name__}") from None
        if not is_finished:
            raise ChatModelError("stream ended without a finish_reason")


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
