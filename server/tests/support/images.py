from io import BytesIO

from PIL import Image


def create_image(size=(800, 600), colour="red", image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, colour).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(user, session_id, photo_id, content=None):
    file = ("photo.jpg", create_image() if content is None else content, "image/jpeg")
    return user.request(
        "POST", f"/sessions/{session_id}/photos", data={"photoId": photo_id}, files={"file": file}
    )
