"""The truck list that every phone requests at once after a `trucks_changed` event."""

from uuid import UUID
from weakref import WeakValueDictionary

from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.coalescing import ReadCoalescer
from prelift.trucks.queries import list_trucks
from prelift.trucks.schemas import TruckList

# An entry lasts only while a request uses it.
_coalescers_by_org = WeakValueDictionary[UUID, ReadCoalescer[bytes]]()


async def load_fleet_json(database: AsyncSession, org_id: UUID) -> bytes:
    """Return a serialised TruckList, which is the same for every member of `org_id`."""

    async def serialise_fleet() -> bytes:
        fleet = TruckList(items=await list_trucks(database, org_id))
        return fleet.model_dump_json(by_alias=True).encode()

    # Waiting with a connection would limit the requests that share a read to the pool's size.
    await database.close()
    coalescer = _coalescers_by_org.setdefault(org_id, ReadCoalescer())
    return await coalescer.load_result(serialise_fleet)
