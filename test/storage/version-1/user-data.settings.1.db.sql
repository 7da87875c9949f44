BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('language',0,1799371552878.07,'{"id":"language","value":"ja","changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
INSERT INTO "documents" VALUES('areaUnit',0,1799371552878.07,'{"id":"areaUnit","value":"tsubo","changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
INSERT INTO "documents" VALUES('defaultSchemeId',0,1799371552878.07,'{"id":"defaultSchemeId","value":"a89fcb99-ad4c-40f7-882c-7bfea5531054","changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
INSERT INTO "documents" VALUES('analyticsConsent',0,1799371552878.07,'{"id":"analyticsConsent","value":true,"changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
INSERT INTO "documents" VALUES('lastCamera',0,1799371552878.07,'{"id":"lastCamera","value":{"lat":35.74,"lng":139.62,"zoom":13},"changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
INSERT INTO "documents" VALUES('lastMeta',0,1799371552878.07,'{"id":"lastMeta","value":{"origin":"sample","newestQuarter":8104},"changedAt":1799371552874,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552878.07},"_rev":"1-vhderlmyim"}');
COMMIT;
