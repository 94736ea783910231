use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use serde::{Deserialize, Serialize};
use tokio::sync::watch;
use uuid::Uuid;

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum AccountEvent {
    Changed,
    Deleted,
}

type Channels = HashMap<Uuid, watch::Sender<AccountEvent>>;

/// Delivers events to this instance's sockets. A slow socket sees only the latest event.
#[derive(Default)]
pub struct Subscriptions(Mutex<Channels>);

impl Subscriptions {
    pub fn subscribe(&self, account_id: Uuid) -> watch::Receiver<AccountEvent> {
        self.lock_channels()
            .entry(account_id)
            .or_insert_with(|| watch::Sender::new(AccountEvent::Changed))
            .subscribe()
    }

    pub fn notify_account(&self, account_id: Uuid, event: AccountEvent) {
        if let Some(sender) = self.lock_channels().get(&account_id) {
            send_event(sender, event);
        }
    }

    pub fn notify_all_accounts(&self) {
        for sender in self.lock_channels().values() {
            send_event(sender, AccountEvent::Changed);
        }
    }

    pub fn remove_unused_channels(&self) {
        self.lock_channels().retain(|_, sender| !sender.is_closed());
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// A late change never overwrites a deletion that a socket has yet to read.
fn send_event(sender: &watch::Sender<AccountEvent>, event: AccountEvent) {
    if *sender.borrow() != AccountEvent::Deleted {
        sender.send_replace(event);
    }
}
