BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('7cea6cf0-5c60-4c0c-8405-f335a7448a74',0,1799370876181.02,'{"id":"7cea6cf0-5c60-4c0c-8405-f335a7448a74","name":"七段階","value":{"mode":"level","metric":"pricePerSqmYen","statistic":"avg","classes":7,"ramp":"ember","scaleType":"quantile","manualMin":null,"manualMax":null},"createdAt":1799370876175,"changedAt":1799370876175,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876181.02},"_rev":"1-khktymujxy"}');
COMMIT;
