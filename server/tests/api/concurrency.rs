use std::cell::Cell;
use std::collections::BTreeSet;

use futures_util::future::join_all;
use uuid::Uuid;

use crate::support::{Edit, TestApp};

#[tokio::test]
async fn a_puller_skips_no_change_of_concurrent_writers_on_two_instances() {
    let (app, client) = TestApp::start_signed_in().await;
    let instance = app.start_instance(&[]).await;
    let writers = [client.clone(), instance.client.with_token(&client.token)];
    let titles: Vec<String> = (0..240).map(|number| number.to_string()).collect();
    let is_writing = Cell::new(true);

    let write = async {
        let batches = titles.chunks(30).zip(writers.iter().cycle());
        join_all(batches.map(async |(batch, writer)| {
            for title in batch {
                writer.push(&Edit::create(title)).await;
            }
        }))
        .await;
        is_writing.set(false);
    };
    let pull = async {
        let (mut since, mut pulled_titles) = (0, Vec::new());
        loop {
            let is_final_pull = !is_writing.get();
            let page = client.pull(since).await;
            pulled_titles.extend(page.get_titles().into_iter().map(str::to_owned));
            since = page.json["nextSince"].as_i64().unwrap();
            if is_final_pull && page.json["hasMore"] == false {
                return pulled_titles;
            }
        }
    };
    let ((), pulled_titles) = tokio::join!(write, pull);

    assert_eq!(pulled_titles.len(), titles.len());
    assert_eq!(
        BTreeSet::from_iter(pulled_titles),
        BTreeSet::from_iter(titles)
    );
}

#[tokio::test]
async fn simultaneous_edits_of_one_song_are_all_kept() {
    let (_app, client) = TestApp::start_signed_in().await;
    let base = Edit::create("Base");
    let titles: Vec<String> = (0..12).map(|number| number.to_string()).collect();

    join_all(titles.iter().map(async |title| {
        client
            .push(&base.rename(&Uuid::new_v4().to_string(), title))
            .await;
    }))
    .await;

    let page = client.pull(0).await;
    let expected: BTreeSet<&str> = titles.iter().map(String::as_str).collect();
    assert_eq!(BTreeSet::from_iter(page.get_titles()), expected);
}
