//! Holds requests at the account's row lock, so that a race has the same order in every run.

use sea_orm::{ConnectionTrait, DatabaseTransaction, TransactionTrait};

use super::{database::TestDatabase, wait_until};

impl TestDatabase {
    /// Blocks every write to any account until the returned transaction ends.
    pub async fn lock_accounts(&self) -> DatabaseTransaction {
        let transaction = self.connection.begin().await.unwrap();
        let sql = "SELECT FROM accounts FOR UPDATE";
        transaction.execute_unprepared(sql).await.unwrap();
        transaction
    }

    pub async fn wait_for_blocked_connections(&self, expected_count: i64) {
        wait_until(async || self.count_blocked_connections().await == expected_count).await;
    }

    /// Makes both writes start before either commits, and returns the output of the second.
    pub async fn overlap_writes<T>(
        &self,
        first_write: impl Future,
        second_write: impl Future<Output = T>,
    ) -> T {
        let lock = self.lock_accounts().await;
        let queue_second_write = async {
            self.wait_for_blocked_connections(1).await;
            second_write.await
        };
        let release_lock = async {
            self.wait_for_blocked_connections(2).await;
            lock.rollback().await.unwrap();
        };
        let (_, output, ()) = tokio::join!(first_write, queue_second_write, release_lock);
        output
    }
}
