from uuid import uuid4
from zoneinfo import ZoneInfo

from prelift.auth.identity import MemberContext
from prelift.core.enums import Role
from prelift.live.hub import MAX_QUEUED_MESSAGES, LiveHub
from prelift.live.publishing import Broadcast
from prelift.live.schemas import TRUCKS_CHANGED


def test_stalled_subscription_is_bounded_and_delays_no_other():
    hub = LiveHub()
    member = MemberContext(uuid4(), uuid4(), Role.DRIVER, True, ZoneInfo("UTC"))
    broadcast = Broadcast(org_id=member.org_id, managers_only=False, event=TRUCKS_CHANGED)
    with hub.subscribe_member(member) as stalled, hub.subscribe_member(member) as responsive:
        for _ in range(2 * MAX_QUEUED_MESSAGES):
            hub.dispatch_notification(broadcast)
            assert responsive.messages.get_nowait() == '{"type":"trucks_changed"}'

    backlog = [stalled.messages.get_nowait() for _ in range(stalled.messages.qsize())]
    assert backlog[MAX_QUEUED_MESSAGES:] == [None]
