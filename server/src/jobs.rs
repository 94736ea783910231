use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use crate::{
    accounts::deletion_links, auth::refresh_tokens, database::acquire_advisory_lock,
    error::ApiResult, photos, premium, state::AppState, sync::trim,
};

/// Work on the shared database. Every instance schedules every job, so each is idempotent.
#[derive(Clone, Copy, strum::IntoStaticStr)]
#[strum(serialize_all = "snake_case")]
pub enum Job {
    TrimHistory,
    DeleteExpiredTokens,
    DeleteOrphanedPhotos,
    RecheckPurchases,
}

/// Cron fields, in UTC: second, minute, hour, day, month, weekday. 21:30 UTC is 03:00 in India.
pub(crate) const SCHEDULES: [(Job, &str); 4] = [
    (Job::TrimHistory, "0 30 21 * * *"),
    (Job::DeleteExpiredTokens, "0 45 21 * * *"),
    (Job::DeleteOrphanedPhotos, "0 0 22 * * *"),
    (Job::RecheckPurchases, "0 15 * * * *"),
];
const MEMORY_CLEANUP_SCHEDULE: &str = "0 * * * * *";

/// Runs `job`, after any run of it on another instance has ended.
pub async fn run_job(state: &AppState, job: Job) -> ApiResult<()> {
    let job_name: &str = job.into();
    let database = &state.database;
    let lock = acquire_advisory_lock(database, job_name).await?;
    let row_count = match job {
        Job::TrimHistory => trim::trim_free_accounts(database).await?,
        Job::DeleteExpiredTokens => {
            refresh_tokens::delete_expired_tokens(database).await?
                + deletion_links::delete_expired_tokens(database).await?
        }
        Job::DeleteOrphanedPhotos => photos::delete_orphaned_photos(database).await?,
        Job::RecheckPurchases => premium::recheck::recheck_purchases(state).await?,
    };
    lock.commit().await?;
    tracing::info!(job_name, row_count, "job finished");
    Ok(())
}

/// Runs each job of `schedules` at its cron expression.
pub async fn start_scheduler(
    state: &AppState,
    schedules: &[(Job, &str)],
) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for &(job, schedule) in schedules {
        scheduler
            .add(create_cron_job(state.clone(), job, schedule)?)
            .await?;
    }
    let state = state.clone();
    let memory_cleanup = CronJob::new(MEMORY_CLEANUP_SCHEDULE, move |_, _| {
        state.account_rate_limiter.remove_idle_keys();
        state.address_rate_limiter.remove_idle_keys();
        state.subscriptions.remove_unused_channels();
    })?;
    scheduler.add(memory_cleanup).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_cron_job(state: AppState, job: Job, schedule: &str) -> anyhow::Result<CronJob> {
    Ok(CronJob::new_async(schedule, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            if let Err(error) = run_job(&state, job).await {
                let job_name: &str = job.into();
                tracing::error_span!("job", job_name).in_scope(|| error.log_source());
            }
        })
    })?)
}
