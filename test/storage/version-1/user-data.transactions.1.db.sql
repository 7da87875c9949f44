BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('13120-2025Q1-01-ae406389f9078e1a-0',0,1799371552865.02,'{"id":"13120-2025Q1-01-ae406389f9078e1a-0","snapshot":{"id":"13120-2025Q1-01-ae406389f9078e1a-0","origin":"sample","category":"01","municipalityCode":"13120","prefecture":"東京都","municipality":"見本区","district":"sample町","type":"condominium","region":null,"priceYen":81000000,"pricePerSqmYen":2025000,"pricePerTsuboYen":6694225,"floorPlan":null,"landAreaSqm":null,"totalFloorAreaSqm":40,"landShape":null,"frontageM":null,"buildingYear":null,"structure":null,"use":null,"purpose":null,"roadDirection":null,"roadClass":null,"roadWidthM":null,"cityPlanning":null,"coverageRatioPct":null,"floorAreaRatioPct":null,"renovated":"unknown","circumstances":null,"periodYear":2025,"periodQuarter":1,"marks":[],"unread":{}},"note":"駅近 🏠","savedAt":1799371552859,"changedAt":1799371552859,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552865.02},"_rev":"1-vhderlmyim"}');
COMMIT;
