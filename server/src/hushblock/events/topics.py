"""An event is a NOTIFY on one channel. Its payload is a topic, and it has no other content."""

from uuid import UUID

EVENT_CHANNEL = "hushblock_events"


def build_device_topic(member_id: UUID, device_id: UUID) -> str:
    return f"device:{member_id}:{device_id}"


def build_live_locks_topic(organisation_id: UUID) -> str:
    return f"live_locks:{organisation_id}"
