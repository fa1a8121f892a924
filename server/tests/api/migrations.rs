use diesel_async::{AsyncConnection, AsyncMigrationHarness, AsyncPgConnection};
use diesel_migrations::MigrationHarness;
use fifthwise_server::database::MIGRATIONS;
use futures_util::future::join_all;

use crate::support::{EMAIL, Edit, TestApp, TestDatabase};

#[tokio::test]
async fn instances_can_start_together_on_an_empty_database() {
    let app = TestApp::start().await;
    let empty_database = TestDatabase::create().await;
    let overrides = [("DATABASE_URL", empty_database.url.as_str())];

    let instances = join_all((0..6).map(|_| app.start_instance(&overrides))).await;

    for instance in &instances {
        instance.client.get("/health").await.assert_status(200);
    }
    assert_eq!(empty_database.count_rows("database_epoch").await, 1);
}

#[tokio::test(flavor = "multi_thread")]
async fn every_migration_can_be_reverted_and_applied_again() {
    let (app, client) = TestApp::start_signed_in().await;
    client.push(&Edit::create("Song")).await;
    let connection = AsyncPgConnection::establish(app.database.url.as_str()).await;

    let mut harness = AsyncMigrationHarness::new(connection.unwrap());
    harness.revert_all_migrations(MIGRATIONS).unwrap();

    let tables = "pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE '%diesel%'";
    assert_eq!(app.database.count_rows(tables).await, 0);
    let instance = app.start_instance(&[]).await;
    instance.client.request_code(EMAIL).await.assert_status(204);
}
