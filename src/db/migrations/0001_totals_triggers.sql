-- day_totals and protocol_totals follow dose_items through these triggers, so no write can make
-- them drift. A migration that rebuilds protocols or dose_items must create the triggers again.
CREATE TRIGGER protocols_after_insert AFTER INSERT ON protocols BEGIN
  INSERT INTO protocol_totals (protocolId) VALUES (new.id);
END;
--> statement-breakpoint
CREATE TRIGGER dose_items_after_insert AFTER INSERT ON dose_items BEGIN
  INSERT OR IGNORE INTO day_totals (date)
  VALUES (substr(coalesce(new.scheduledAt, new.loggedAt), 1, 10));
  UPDATE day_totals SET
    pendingCount = pendingCount + (new.status = 'pending'),
    injectedCount = injectedCount + (new.status = 'injected' AND new.kind = 'scheduled'),
    skippedCount = skippedCount + (new.status = 'skipped'),
    missedCount = missedCount + (new.status = 'missed'),
    onTimeCount = onTimeCount + (new.onTime IS 1),
    extraCount = extraCount + (new.kind = 'extra')
  WHERE date = substr(coalesce(new.scheduledAt, new.loggedAt), 1, 10);
  UPDATE protocol_totals SET
    injectedCount = injectedCount + (new.status = 'injected'),
    entryCount = entryCount + (new.status <> 'pending'),
    totalXp = totalXp + new.xpAwarded
  WHERE protocolId = new.protocolId;
END;
--> statement-breakpoint
CREATE TRIGGER dose_items_after_delete AFTER DELETE ON dose_items BEGIN
  UPDATE day_totals SET
    pendingCount = pendingCount - (old.status = 'pending'),
    injectedCount = injectedCount - (old.status = 'injected' AND old.kind = 'scheduled'),
    skippedCount = skippedCount - (old.status = 'skipped'),
    missedCount = missedCount - (old.status = 'missed'),
    onTimeCount = onTimeCount - (old.onTime IS 1),
    extraCount = extraCount - (old.kind = 'extra')
  WHERE date = substr(coalesce(old.scheduledAt, old.loggedAt), 1, 10);
  UPDATE protocol_totals SET
    injectedCount = injectedCount - (old.status = 'injected'),
    entryCount = entryCount - (old.status <> 'pending'),
    totalXp = totalXp - old.xpAwarded
  WHERE protocolId = old.protocolId;
  DELETE FROM day_totals
  WHERE date = substr(coalesce(old.scheduledAt, old.loggedAt), 1, 10)
    AND outcome IS NULL AND extraCount = 0;
END;
--> statement-breakpoint
CREATE TRIGGER dose_items_after_update
AFTER UPDATE OF protocolId, kind, status, scheduledAt, loggedAt, onTime, xpAwarded ON dose_items BEGIN
  UPDATE day_totals SET
    pendingCount = pendingCount - (old.status = 'pending'),
    injectedCount = injectedCount - (old.status = 'injected' AND old.kind = 'scheduled'),
    skippedCount = skippedCount - (old.status = 'skipped'),
    missedCount = missedCount - (old.status = 'missed'),
    onTimeCount = onTimeCount - (old.onTime IS 1),
    extraCount = extraCount - (old.kind = 'extra')
  WHERE date = substr(coalesce(old.scheduledAt, old.loggedAt), 1, 10);
  UPDATE protocol_totals SET
    injectedCount = injectedCount - (old.status = 'injected'),
    entryCount = entryCount - (old.status <> 'pending'),
    totalXp = totalXp - old.xpAwarded
  WHERE protocolId = old.protocolId;
  DELETE FROM day_totals
  WHERE date = substr(coalesce(old.scheduledAt, old.loggedAt), 1, 10)
    AND outcome IS NULL AND extraCount = 0;
  INSERT OR IGNORE INTO day_totals (date)
  VALUES (substr(coalesce(new.scheduledAt, new.loggedAt), 1, 10));
  UPDATE day_totals SET
    pendingCount = pendingCount + (new.status = 'pending'),
    injectedCount = injectedCount + (new.status = 'injected' AND new.kind = 'scheduled'),
    skippedCount = skippedCount + (new.status = 'skipped'),
    missedCount = missedCount + (new.status = 'missed'),
    onTimeCount = onTimeCount + (new.onTime IS 1),
    extraCount = extraCount + (new.kind = 'extra')
  WHERE date = substr(coalesce(new.scheduledAt, new.loggedAt), 1, 10);
  UPDATE protocol_totals SET
    injectedCount = injectedCount + (new.status = 'injected'),
    entryCount = entryCount + (new.status <> 'pending'),
    totalXp = totalXp + new.xpAwarded
  WHERE protocolId = new.protocolId;
END;
