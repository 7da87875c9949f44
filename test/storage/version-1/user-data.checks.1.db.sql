BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('check-1',0,1799371552871.02,'{"id":"check-1","snapshot":{"origin":"sample","municipality":"見本区","estimate":{"price":48000000,"low":41000000,"high":56000000,"asOf":8104},"question":{"municipalityCode":"13120","district":"sample町","type":"condominium","landAreaSqm":null,"floorAreaSqm":60,"buildingYear":2005,"askingPriceYen":52000000,"structure":null,"renovated":null,"floorPlan":"2LDK","zone":null,"roadWidthM":null,"floorAreaRatioPct":null,"roadKind":null,"frontageM":null,"landShape":null}},"note":"second viewing","savedAt":1799371552871,"changedAt":1799371552871,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552871.02},"_rev":"1-vhderlmyim"}');
COMMIT;
