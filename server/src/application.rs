//! Assembles the HTTP server and its background tasks, and shuts them down together.

use std::net::{SocketAddr, TcpListener};
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::thread;

use actix_web::dev::Server;
use actix_web::{App, HttpServer};
use anyhow::Context;
use tokio_cron_scheduler::JobScheduler;
use tracing_actix_web::TracingLogger;

use crate::auth::{self, CodeHasher, Mailer};
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::events::{self, EventHub};
use crate::state::AppState;
use crate::workers::plan_workers;
use crate::{http, jobs, songs};

pub struct Application {
    address: SocketAddr,
    scheduler: JobScheduler,
    server: Server,
    state: AppState,
}

impl Application {
    /// Applies pending migrations and binds the socket. Nothing is served until [`Self::run_until`].
    pub async fn build(config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        let worker_plan = plan_workers(config.database.pool_size, thread::available_parallelism()?);
        let database = Database::open(config.database).await?;
        let scheduler =
            jobs::build_scheduler(&config.cleanup_schedule, database.clone(), clock.clone())
                .await?;
        let state = AppState {
            clock,
            code_hasher: CodeHasher::new(),
            database,
            event_hub: EventHub::new(config.heartbeat_interval),
            mailer: Mailer::new(config.smtp.build(), config.mail_from),
            trusted_proxies: config.trusted_proxies,
        };

        let listener = TcpListener::bind(config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
        let address = listener.local_addr()?;
        let shared_state = state.clone();
        let server = HttpServer::new(move || {
            let state = shared_state.clone();
            App::new()
                .data_factory(move || {
                    build_worker_state(state.clone(), worker_plan.connections_per_worker)
                })
                .wrap(http::build_default_headers())
                .wrap(http::build_cors(&config.allowed_origins))
                .wrap(TracingLogger::<http::RequestSpan>::new())
                .configure(auth::configure_routes)
                .configure(songs::configure_routes)
                .configure(events::configure_routes)
                .configure(|routes| http::configure_routes(routes, &config.static_directory))
        })
        .workers(worker_plan.worker_count.get())
        // A client that closes its event stream frees its slot at once, not at a later heartbeat.
        .h1_allow_half_closed(false)
        .tcp_nodelay(true)
        .disable_signals()
        .listen(listener)?
        .run();

        Ok(Self {
            address,
            scheduler,
            server,
            state,
        })
    }

    pub fn address(&self) -> SocketAddr {
        self.address
    }

    /// Serves until `shutdown` resolves, then ends the event streams and finishes open requests.
    pub async fn run_until(mut self, shutdown: impl Future<Output = ()>) -> anyhow::Result<()> {
        self.scheduler.start().await?;
        let server_handle = self.server.handle();
        let mut server_task = tokio::spawn(self.server);
        tracing::info!("listening on http://{}", self.address);

        tokio::select! {
            () = shutdown => {}
            never = events::relay_notifications(&self.state) => match never {},
            result = &mut server_task => return Ok(result??),
        }

        tracing::info!("shutting down");
        self.state.event_hub.close();
        server_handle.stop(true).await;
        self.scheduler.shutdown().await?;
        Ok(server_task.await??)
    }
}

async fn build_worker_state(
    shared_state: AppState,
    pool_size: NonZeroUsize,
) -> anyhow::Result<AppState> {
    Ok(AppState {
        database: shared_state.database.with_own_pool(pool_size)?,
        ..shared_state
    })
}
