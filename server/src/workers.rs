//! Divides the database connections among the HTTP worker threads.

use std::num::NonZeroUsize;

/// With fewer, one slow statement would hold up most of a worker's requests.
const MIN_CONNECTIONS_PER_WORKER: usize = 4;

pub struct WorkerPlan {
    pub worker_count: NonZeroUsize,
    pub connections_per_worker: NonZeroUsize,
}

/// One worker for each core, as far as `pool_size` connections allow.
pub fn plan_workers(pool_size: NonZeroUsize, core_count: NonZeroUsize) -> WorkerPlan {
    let divide_pool =
        |divisor| NonZeroUsize::new(pool_size.get() / divisor).unwrap_or(NonZeroUsize::MIN);
    let worker_count = divide_pool(MIN_CONNECTIONS_PER_WORKER).min(core_count);
    WorkerPlan {
        worker_count,
        connections_per_worker: divide_pool(worker_count.get()),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn workers_share_the_pool_without_exceeding_it() -> anyhow::Result<()> {
        for (pool_size, core_count, expected) in [
            (16, 4, (4, 4)),
            (16, 64, (4, 4)),
            (16, 1, (1, 16)),
            (18, 4, (4, 4)),
            (3, 8, (1, 3)),
        ] {
            let plan = plan_workers(pool_size.try_into()?, core_count.try_into()?);
            let counts = (plan.worker_count.get(), plan.connections_per_worker.get());
            assert_eq!(
                counts, expected,
                "{pool_size} connections, {core_count} cores"
            );
        }
        Ok(())
    }
}
