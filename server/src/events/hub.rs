//! Fans signals out to the event streams that are open on this instance.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use tokio::sync::broadcast;
use tokio_util::sync::{CancellationToken, WaitForCancellationFutureOwned};
use uuid::Uuid;

use crate::error::ApiError;

const MAX_STREAMS_PER_ACCOUNT: usize = 10;
const CHANNEL_CAPACITY: usize = 16;

#[derive(Clone, Copy)]
pub enum Signal {
    Revision(i64),
    /// The stream must read its session and the account revision from the database.
    Reload,
}

#[derive(Clone)]
pub struct EventHub {
    pub heartbeat_interval: Duration,
    senders: Arc<Mutex<HashMap<Uuid, broadcast::Sender<Signal>>>>,
    shutdown: CancellationToken,
}

impl EventHub {
    pub fn new(heartbeat_interval: Duration) -> Self {
        Self {
            heartbeat_interval,
            senders: Arc::default(),
            shutdown: CancellationToken::new(),
        }
    }

    pub fn subscribe(&self, account_id: Uuid) -> Result<Subscription, ApiError> {
        let mut senders = self.lock_senders();
        let sender = senders
            .entry(account_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY));
        if sender.receiver_count() >= MAX_STREAMS_PER_ACCOUNT {
            return Err(ApiError::TooManyStreams {
                limit: MAX_STREAMS_PER_ACCOUNT,
            });
        }
        Ok(Subscription {
            receiver: sender.subscribe(),
            _cleanup: ChannelCleanup {
                account_id,
                hub: self.clone(),
            },
        })
    }

    pub fn signal_account(&self, account_id: Uuid, signal: Signal) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            // Sending fails only when the account's last stream is closing.
            let _ = sender.send(signal);
        }
    }

    pub fn reload_all_streams(&self) {
        for sender in self.lock_senders().values() {
            let _ = sender.send(Signal::Reload);
        }
    }

    /// Ends every stream. An open one would delay a graceful shutdown until its timeout.
    pub fn close(&self) {
        self.shutdown.cancel();
    }

    pub fn wait_until_closed(&self) -> WaitForCancellationFutureOwned {
        self.shutdown.clone().cancelled_owned()
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Signal>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct Subscription {
    // Fields drop in this order, so the cleanup no longer counts this receiver.
    receiver: broadcast::Receiver<Signal>,
    _cleanup: ChannelCleanup,
}

impl Subscription {
    pub async fn receive_signal(&mut self) -> Signal {
        // A receiver that lagged has missed signals, and a reload replaces them all.
        self.receiver.recv().await.unwrap_or(Signal::Reload)
    }
}

/// Removes an account's channel when its last subscription is dropped.
struct ChannelCleanup {
    account_id: Uuid,
    hub: EventHub,
}

impl Drop for ChannelCleanup {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        let sender = senders.get(&self.account_id);
        if sender.is_some_and(|sender| sender.receiver_count() == 0) {
            senders.remove(&self.account_id);
        }
    }
}
