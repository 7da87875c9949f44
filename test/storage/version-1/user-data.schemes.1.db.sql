BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('a89fcb99-ad4c-40f7-882c-7bfea5531054',0,1799371552835.01,'{"id":"a89fcb99-ad4c-40f7-882c-7bfea5531054","name":"七段階","value":{"mode":"level","metric":"pricePerSqmYen","statistic":"avg","classes":7,"ramp":"ember","scaleType":"quantile","manualMin":null,"manualMax":null},"createdAt":1799371552833,"changedAt":1799371552833,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552835.01},"_rev":"1-vhderlmyim"}');
COMMIT;
