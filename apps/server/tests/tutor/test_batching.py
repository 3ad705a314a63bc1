import asyncio

from sundue.tutor import batching
from sundue.tutor.batching import batch_chunks


def test_chunks_after_first_are_joined_within_interval(monkeypatch):
    monkeypatch.setattr(batching, "BATCH_INTERVAL_SECONDS", 60)

    async def collect_batches():
        has_first_batch = asyncio.Event()

        async def generate_chunks():
            for chunk in "abc":
                yield chunk
                await has_first_batch.wait()
                await asyncio.sleep(0.01)

        batches = []
        async for batch in batch_chunks(generate_chunks(), timeout_seconds=60):
            batches.append(batch)
            has_first_batch.set()
        return batches

    assert asyncio.run(collect_batches()) == ["a", "bc"]


def test_closing_batches_closes_stalled_source():
    async def close_after_first_batch():
        is_source_closed = asyncio.Event()

        async def generate_chunks():
            try:
                yield "a"
                await asyncio.sleep(60)
            finally:
                is_source_closed.set()

        batches = batch_chunks(generate_chunks(), timeout_seconds=60)
        await anext(batches)
        await batches.aclose()
        return await asyncio.wait_for(is_source_closed.wait(), timeout=10)

    assert asyncio.run(close_after_first_batch())
