from concurrent.futures import ThreadPoolExecutor
from threading import Event

from prelift.core.coalescing import ReadCoalescer
from prelift.trucks import queries
from tests.support.servers import TIMEOUT_SECONDS


def test_request_after_a_lockout_does_not_share_an_earlier_read(
    org, interleave_action, monkeypatch
):
    assert org.truck
    second_call_started = Event()
    original_load_result = ReadCoalescer.load_result
    second_requests = []

    async def signal_and_load_result(coalescer, read):
        second_call_started.set()
        return await original_load_result(coalescer, read)

    def lock_out_and_request_trucks():
        org.report_defect("brakes")
        monkeypatch.setattr(ReadCoalescer, "load_result", signal_and_load_result)
        second_requests.append(executor.submit(org.driver.list_values, "/trucks", "lockedOut"))
        assert second_call_started.wait(TIMEOUT_SECONDS)

    interleave_action(queries, "_load_versioned_checklists", lock_out_and_request_trucks)
    with ThreadPoolExecutor() as executor:
        assert org.manager.list_values("/trucks", "lockedOut") == [False]
        assert second_requests[0].result() == [True]


def test_organisations_do_not_share_or_wait_for_a_read(org, other_org, interleave_action):
    truck_id, other_truck_id = org.truck["id"], other_org.truck["id"]
    other_ids = []

    def request_other_trucks():
        request = executor.submit(other_org.manager.list_values, "/trucks")
        other_ids.extend(request.result(TIMEOUT_SECONDS))

    interleave_action(queries, "_load_versioned_checklists", request_other_trucks)
    with ThreadPoolExecutor() as executor:
        assert org.manager.list_values("/trucks") == [truck_id]
    assert other_ids == [other_truck_id]
