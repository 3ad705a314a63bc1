import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing

# Sending an event costs more CPU time than reading a token. The app smooths the batches.
BATCH_INTERVAL_SECONDS = 0.2


async def batch_chunks(
    chunks: AsyncGenerator[str], *, timeout_seconds: float
) -> AsyncGenerator[str]:
    """Yield the first chunk at once, and then whatever has arrived in each interval.

    Raises TimeoutError if `chunks` has not ended after `timeout_seconds`.
    """
    pending_chunks: list[str] = []
    has_update = asyncio.Event()

    async def read_chunks() -> None:
        async with asyncio.timeout(timeout_seconds), aclosing(chunks):
            async for chunk in chunks:
                pending_chunks.append(chunk)
                has_update.set()

    reader = asyncio.create_task(read_chunks())
    reader.add_done_callback(lambda _: has_update.set())
    try:
        while pending_chunks or not reader.done():
            await has_update.wait()
            has_update.clear()
            if batch := "".join(pending_chunks):
                pending_chunks.clear()
                yield batch
                await asyncio.wait([reader], timeout=BATCH_INTERVAL_SECONDS)
        await reader
    finally:
        reader.cancel()
