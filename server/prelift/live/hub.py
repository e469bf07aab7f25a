"""Hands notifications to the sockets of this process. It never waits for a socket."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from prelift.auth.identity import MemberContext
from prelift.live.publishing import AccessChange, Broadcast

MAX_QUEUED_MESSAGES = 1000


class Subscription:
    """One socket's outgoing messages. None is the last item of an invalidated subscription."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str | None] = asyncio.Queue()
        self._is_valid = True

    def add_message(self, message: str) -> None:
        if self.messages.qsize() >= MAX_QUEUED_MESSAGES:
            self.invalidate()
        if self._is_valid:
            self.messages.put_nowait(message)

    def invalidate(self) -> None:
        if self._is_valid:
            self._is_valid = False
            self.messages.put_nowait(None)


class LiveHub:
    def __init__(self) -> None:
        self.listener_connected = asyncio.Event()
        self._subscriptions_by_topic: dict[tuple[str, UUID], set[Subscription]] = {}

    @contextmanager
    def subscribe_member(self, member: MemberContext) -> Iterator[Subscription]:
        topics = [("user", member.user_id), ("members", member.org_id)]
        if member.is_manager:
            topics.append(("managers", member.org_id))

        subscription = Subscription()
        for topic in topics:
            self._subscriptions_by_topic.setdefault(topic, set()).add(subscription)
        try:
            yield subscription
        finally:
            for topic in topics:
                self._subscriptions_by_topic[topic].remove(subscription)
                if not self._subscriptions_by_topic[topic]:
                    del self._subscriptions_by_topic[topic]

    def dispatch_notification(self, notification: Broadcast | AccessChange) -> None:
        if isinstance(notification, AccessChange):
            for subscription in self._get_subscriptions("user", notification.user_id):
                subscription.invalidate()
            return

        audience = "managers" if notification.managers_only else "members"
        message = notification.event.model_dump_json(by_alias=True)
        for subscription in self._get_subscriptions(audience, notification.org_id):
            subscription.add_message(message)

    def invalidate_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_topic.values():
            for subscription in subscriptions:
                subscription.invalidate()

    def _get_subscriptions(self, audience: str, audience_id: UUID) -> set[Subscription]:
        return self._subscriptions_by_topic.get((audience, audience_id), set())
