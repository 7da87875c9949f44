BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('language',0,1799370876233.07,'{"id":"language","value":"ja","changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
INSERT INTO "documents" VALUES('areaUnit',0,1799370876233.07,'{"id":"areaUnit","value":"tsubo","changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
INSERT INTO "documents" VALUES('defaultSchemeId',0,1799370876233.07,'{"id":"defaultSchemeId","value":"7cea6cf0-5c60-4c0c-8405-f335a7448a74","changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
INSERT INTO "documents" VALUES('analyticsConsent',0,1799370876233.07,'{"id":"analyticsConsent","value":true,"changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
INSERT INTO "documents" VALUES('lastCamera',0,1799370876233.07,'{"id":"lastCamera","value":{"lat":35.74,"lng":139.62,"zoom":13},"changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
INSERT INTO "documents" VALUES('lastMeta',0,1799370876233.07,'{"id":"lastMeta","value":{"origin":"sample","newestQuarter":8104},"changedAt":1799370876213,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876233.07},"_rev":"1-khktymujxy"}');
COMMIT;
