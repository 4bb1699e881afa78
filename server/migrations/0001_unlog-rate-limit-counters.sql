-- Every request updates a counter. Losing the counters in a crash only resets the rate limits.
ALTER TABLE "rate_limit_counters" SET UNLOGGED;
