import pytest
from PIL import ExifTags, Image, ImageDraw

from evaluation.media import encode_image, render_page
from gewu.recognition.jobs import OcrRequest
from gewu.recognition.ocr import tasks
from gewu.recognition.ocr.images import MAX_IMAGE_BYTES
from tests.factories import create_entry

SENTENCE = "The router forwards packets."


def render_text(text):
    return render_page((480, 160), {(40, 40): text})


def post_image(client, content):
    return client.post("/ocr", files={"image": content}, headers={"Accept-Language": "en"})


def recognize_image(client, image, *encoding, **options):
    return post_image(client, encode_image(image, *encoding, **options)).raise_for_status().json()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_reads_a_sentence(client, image_format):
    result = recognize_image(client, render_text(SENTENCE), image_format)

    assert (result["text"], result["isPartial"]) == (SENTENCE, False)


def test_offsets_select_each_word_without_its_punctuation(client):
    result = recognize_image(client, render_text(SENTENCE))

    words = [result["text"][word["start"] : word["end"]] for word in result["words"]]
    assert words == ["The", "router", "forwards", "packets"]


def test_a_box_covers_its_word(client):
    page = render_text("ballast tank")
    left, top, right, bottom = ImageDraw.Draw(page).textbbox((40, 40), "ballast", font_size=24)

    box = recognize_image(client, page)["words"][0]["box"]

    expected = {"x": left, "y": top, "width": right - left, "height": bottom - top}
    assert box == pytest.approx(expected, abs=12)


def test_applies_exif_rotation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    result = recognize_image(client, render_text(SENTENCE).rotate(90, expand=True), exif=exif)

    assert (result["text"], result["width"], result["height"]) == (SENTENCE, 480, 160)


@pytest.mark.parametrize("degrees", [8, 90, 180, 270])
def test_reads_a_rotated_page(client, degrees):
    page = render_text("The router forwards packets\nto the next network.")

    result = recognize_image(client, page.rotate(degrees, expand=True, fillcolor="white"))

    assert result["text"] == "The router forwards packets to the next network."


def test_reads_a_word_that_is_taller_than_it_is_wide(client):
    page = render_page((120, 120), {(35, 20): "if"}, font_size=64)

    assert recognize_image(client, page)["text"] == "if"


def test_reads_black_text_on_a_transparent_background(client):
    image = Image.new("RGBA", (200, 80))
    ImageDraw.Draw(image).text((20, 20), "router", fill="black", font_size=32)

    assert recognize_image(client, image, "PNG")["text"] == "router"


def test_reads_two_columns_one_after_the_other(client):
    columns = {
        (20, 20): "Lift increases with the\nangle of attack until",
        (320, 20): "the wing stalls and the\naircraft descends.",
    }

    result = recognize_image(client, render_page((620, 120), columns))

    assert result["text"] == (
        "Lift increases with the angle of attack until the wing stalls and the aircraft descends."
    )


def test_both_parts_of_a_hyphenated_word_select_the_joined_word(client, session):
    create_entry(session, "packet", inflections=[{"kind": "plural", "form": "packets"}])

    result = recognize_image(client, render_text("The router forwards pack-\nets quickly."))

    assert result["text"] == "The router forwards packets quickly."
    assert [word["start"] for word in result["words"] if word["text"] == "packets"] == [20, 20]


def test_keeps_the_line_end_hyphen_of_a_compound(client, session):
    create_entry(session, "real-time")

    result = recognize_image(client, render_text("The robot needs real-\ntime control."))

    assert result["text"] == "The robot needs real-time control."


def test_keeps_the_line_end_hyphen_of_an_unknown_word(client, session):
    create_entry(session, "robot")

    result = recognize_image(client, render_text("The robot needs real-\ntime control."))

    assert result["text"] == "The robot needs real-time control."


def test_returns_the_finished_lines_at_the_deadline(session, settings, monkeypatch):
    monkeypatch.setattr(tasks, "time", iter([9, 11]).__next__)
    request = OcrRequest(image=encode_image(render_text("First line\nsecond line")), deadline=10)

    result = tasks.OcrEngine(session, settings).run(session, request)

    assert (result.text, result.is_partial) == ("First line", True)


@pytest.mark.parametrize("size", [(320, 240), (1, 1), (1600, 1), (1, 1600)])
def test_a_blank_photo_gives_an_empty_result(client, size):
    result = recognize_image(client, render_page(size, {}))

    assert (result["text"], result["words"]) == ("", [])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image(render_text(SENTENCE))[:1000], id="truncated"),
        pytest.param(encode_image(render_text(SENTENCE), "TIFF"), id="other format"),
    ],
)
def test_rejects_an_unreadable_image(client, content):
    response = post_image(client, content)

    assert (response.status_code, response.json()["code"]) == (422, "unreadable_image")


@pytest.mark.parametrize("size", [(1601, 10), (14_000, 14_000)], ids=["wide", "decompression bomb"])
def test_rejects_too_many_pixels_and_names_the_limit(client, size):
    response = post_image(client, encode_image(Image.new("1", size), "PNG"))

    assert response.status_code == 413
    assert "1,600 pixels" in response.json()["message"]


def test_rejects_too_many_bytes_and_names_the_limit(client):
    response = post_image(client, bytes(MAX_IMAGE_BYTES + 1))

    assert response.status_code == 413
    assert "8.0 MiB" in response.json()["message"]
