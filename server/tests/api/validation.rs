use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{ApiClient, ApiResponse, Edit, PHONE, TABLET, TestApp};

const SECTION: &str = "song.sections[0]";
const SLOT: &str = "song.sections[0].chordSlots[0]";

fn to_pointer(path: &str) -> String {
    format!("/{}", path.replace(['.', '['], "/").replace(']', ""))
}

async fn put_body(client: &ApiClient, song: &Edit, body: impl ToString) -> ApiResponse {
    let path = format!("/songs/{}", song["song"]["id"].as_str().unwrap());
    client.send_json(Method::PUT, &path, body).await
}

/// Asserts that setting `path` to `value` in a valid song is refused with that path.
async fn assert_refused(client: &ApiClient, path: &str, value: impl Into<Value>) {
    let song = Edit::create("Song");
    let body = song.with(&to_pointer(path), value);
    put_body(client, &song, &*body)
        .await
        .assert_invalid_field(path);
}

async fn assert_accepted(client: &ApiClient, path: &str, value: impl Into<Value>) {
    client
        .push(&Edit::create("Song").with(&to_pointer(path), value))
        .await;
}

#[tokio::test]
async fn an_integer_is_accepted_at_its_bounds_and_refused_beyond_them() {
    let (_app, client) = TestApp::start_signed_in().await;
    let max_safe_integer = (1_i64 << 53) - 1;

    for (path, min, max) in [
        ("song.keyRoot", 0, 11),
        ("song.tempo", 40, 240),
        ("song.capoFret", 0, 11),
        ("song.revision", 1, max_safe_integer),
        (&format!("{SECTION}.order"), 0, 19),
        (&format!("{SLOT}.root"), 0, 11),
        (&format!("{SLOT}.bass"), 0, 11),
        (&format!("{SLOT}.inversion"), 0, 6),
        (&format!("version.vector.{PHONE}"), 1, max_safe_integer),
    ] {
        assert_accepted(&client, path, min).await;
        assert_accepted(&client, path, max).await;
        assert_refused(&client, path, min - 1).await;
        assert_refused(&client, path, max + 1).await;
    }
}

#[tokio::test]
async fn text_is_measured_in_code_points() {
    let (_app, client) = TestApp::start_signed_in().await;

    for (path, max_length) in [
        ("song.title", 80),
        ("song.templateId", 64),
        (&format!("{SECTION}.name"), 30),
        (&format!("{SECTION}.lyrics"), 2000),
        (&format!("{SLOT}.id"), 64),
        (&format!("{SLOT}.degreeLabel"), 24),
    ] {
        assert_accepted(&client, path, "🎸".repeat(max_length)).await;
        assert_refused(&client, path, "a".repeat(max_length + 1)).await;
    }
}

#[tokio::test]
async fn required_text_must_not_be_empty() {
    let (_app, client) = TestApp::start_signed_in().await;

    for path in [
        "song.title",
        "song.templateId",
        &format!("{SECTION}.id"),
        &format!("{SECTION}.name"),
    ] {
        assert_refused(&client, path, "").await;
    }
}

#[tokio::test]
async fn a_nul_character_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;

    for path in [
        "song.title",
        &format!("{SECTION}.lyrics"),
        &format!("{SLOT}.id"),
    ] {
        assert_refused(&client, path, "a\0b").await;
    }
}

#[tokio::test]
async fn a_value_of_the_wrong_kind_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;

    for (path, value) in [
        ("song.id", json!("song-1")),
        ("song.title", json!(null)),
        ("song.tempo", json!("120")),
        ("song.tempo", json!(120.5)),
        ("song.mode", json!("dorian")),
        ("song.mode", json!(1)),
        ("song.keySpelling", json!("natural")),
        ("song.timeSignature", json!("9/8")),
        ("song.timeSignature", json!(null)),
        ("song.transposition", json!("F")),
        ("song.playbackPattern", json!("strum")),
        ("song.deleted", json!(0)),
        ("song.createdAt", json!("yesterday")),
        ("song.updatedAt", json!("9999-12-31T23:59:59-01:00")),
        ("song.sections", json!({})),
        (&format!("{SLOT}.quality"), json!("major")),
        ("version.deviceId", json!("phone")),
    ] {
        assert_refused(&client, path, value).await;
    }
}

#[tokio::test]
async fn a_field_that_contradicts_another_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;

    for (path, value) in [
        ("song.id", json!(TABLET)),
        (&format!("{SECTION}.songId"), json!(TABLET)),
        (&format!("{SLOT}.sectionId"), json!("other")),
        (&format!("{SLOT}.barIndex"), json!(4)),
        (&format!("{SLOT}.startPulse"), json!(4)),
        (&format!("{SECTION}.chordSlots[1].id"), json!("s0-0")),
        ("version.vector", json!({ TABLET: 1 })),
    ] {
        assert_refused(&client, path, value).await;
    }
}

#[tokio::test]
async fn section_ids_are_unique_in_a_song() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song")
        .with_sections(2, 1, 0)
        .with("/song/sections/1/id", "s0");

    client
        .try_push(&song)
        .await
        .assert_invalid_field("song.sections[1].id");
}

#[tokio::test]
async fn a_song_has_1_to_20_sections_of_1_to_16_bars() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");

    for (section_count, bar_count, path) in [
        (0, 1, "song.sections"),
        (1, 0, "song.sections[0].barCount"),
        (1, 17, "song.sections[0].barCount"),
    ] {
        let body = song.with_sections(section_count, bar_count, 0);
        client.try_push(&body).await.assert_invalid_field(path);
    }
    let body = song
        .with_sections(21, 1, 0)
        .with("/song/sections/20/order", 19);
    client
        .try_push(&body)
        .await
        .assert_invalid_field("song.sections");
}

#[tokio::test]
async fn a_bar_has_up_to_four_chords_on_increasing_pulses_from_0() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song").with("/song/timeSignature", "7/8");

    for pulses in [&[1][..], &[0, 0], &[0, 4, 2], &[0, 1, 2, 3, 4]] {
        let mut body = song.with_sections(1, 1, pulses.len());
        for (index, &pulse) in pulses.iter().enumerate() {
            body = body.with(
                &format!("/song/sections/0/chordSlots/{index}/startPulse"),
                pulse,
            );
        }
        client
            .try_push(&body)
            .await
            .assert_invalid_field("song.sections[0].chordSlots");
    }
}

#[tokio::test]
async fn every_field_is_required_even_if_nullable() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");

    for parent in ["song", "version", SECTION, SLOT] {
        let pointer = to_pointer(parent);
        let fields = song.pointer(&pointer).unwrap().as_object().unwrap();
        for name in fields.keys() {
            let mut other_fields = fields.clone();
            other_fields.remove(name);
            let response = put_body(&client, &song, &*song.with(&pointer, other_fields)).await;
            let text = response.assert_invalid_field(parent).text;
            assert!(text.contains(&format!("missing field `{name}`")), "{text}");
        }
    }
}

#[tokio::test]
async fn an_unknown_field_is_refused_rather_than_dropped() {
    let (_app, client) = TestApp::start_signed_in().await;
    let mut body = (*Edit::create("Song")).clone();
    body["song"]["melody"] = json!([60, 62]);

    client
        .try_push(&body)
        .await
        .assert_invalid_field("song.melody");
}

#[tokio::test]
async fn malformed_json_is_a_400() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Song");
    let valid_body = song.to_string();

    for body in [
        "",
        "not json",
        &valid_body[..200],
        &format!("{valid_body}}}"),
    ] {
        put_body(&client, &song, body)
            .await
            .assert_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn a_lone_surrogate_is_refused_with_its_field() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("TITLE");

    let response = put_body(&client, &song, song.to_string().replace("TITLE", "\\ud83c")).await;
    response.assert_invalid_field("song.title");
}

#[tokio::test]
async fn a_body_that_is_not_an_object_is_refused() {
    let (_app, client) = TestApp::start_signed_in().await;

    for body in ["null", "7", "[]", "{}"] {
        put_body(&client, &Edit::create("Song"), body)
            .await
            .assert_invalid_field("body");
    }
}

#[tokio::test]
async fn a_body_must_be_declared_as_json() {
    let app = TestApp::start().await;
    let request = app.client.build_request(Method::POST, "/auth/request");

    let response = ApiResponse::receive(request.body(r#"{"email":"a@example.com"}"#)).await;
    response.assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn a_refused_edit_leaves_the_stored_song() {
    let (_app, client) = TestApp::start_signed_in().await;
    let song = Edit::create("Kept");
    client.push(&song).await;

    client
        .try_push(&song.rename(PHONE, ""))
        .await
        .assert_status(422);

    assert_eq!(client.pull(0).await.get_titles(), ["Kept"]);
}
