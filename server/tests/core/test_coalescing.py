import asyncio

from prelift.core.coalescing import ReadCoalescer


def load_simultaneously(caller_count, outcomes):
    """The first caller's read starts before the other calls. Each read takes the next outcome."""
    remaining_outcomes = iter(outcomes)

    async def read_outcome():
        outcome = next(remaining_outcomes)
        await asyncio.sleep(0)
        if isinstance(outcome, Exception):
            raise outcome
        return outcome

    async def run_callers():
        coalescer = ReadCoalescer()
        calls = [coalescer.load_result(read_outcome) for _ in range(caller_count)]
        return await asyncio.gather(*calls, return_exceptions=True)

    return asyncio.run(run_callers())


def test_call_during_a_read_gets_a_later_read():
    assert load_simultaneously(2, ["old", "new"]) == ["old", "new"]


def test_waiting_calls_share_one_read():
    assert load_simultaneously(4, [1, 2, 3, 4]) == [1, 2, 2, 2]


def test_failed_read_gives_no_caller_the_previous_result():
    error = OSError()
    assert load_simultaneously(4, ["old", error, "new"]) == ["old", error, "new", "new"]
