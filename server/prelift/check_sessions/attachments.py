"""The photos and notes that a driver attached to answers."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from prelift.models import AnswerRow, PhotoRow
from prelift.photos.schemas import Photo


class AttachmentIndex:
    def __init__(self, photos: Iterable[PhotoRow]) -> None:
        self._photos: defaultdict[tuple[UUID, UUID], list[PhotoRow]] = defaultdict(list)
        for photo in photos:
            self._photos[photo.session_id, photo.question_id].append(photo)

    def get_photos(self, session_id: UUID, question_id: UUID) -> list[Photo]:
        return [
            Photo(id=photo.id, note=photo.note or None, uploaded=photo.storage_key is not None)
            for photo in self._photos[session_id, question_id]
        ]

    def get_notes(self, answer: AnswerRow) -> list[str]:
        """Return the distinct non-empty notes of `answer` and its photos."""
        photos = self._photos[answer.session_id, answer.question_id]
        notes = [answer.note, *(photo.note for photo in photos)]
        return list(dict.fromkeys(note for note in notes if note))
