BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('8144f3b0-7b1e-495e-8bec-64e10717289a',0,1799371552809.02,'{"id":"8144f3b0-7b1e-495e-8bec-64e10717289a","name":"Tokyo condos","value":{"category":"01","period":{"from":8097,"to":8104},"types":["condominium"],"floorPlans":["2LDK"],"structures":[],"uses":[],"zones":[],"priceMin":null,"priceMax":50000000,"landAreaMin":null,"landAreaMax":null,"floorAreaMin":null,"floorAreaMax":null,"ageMin":null,"ageMax":null,"roadWidthMin":null,"marketOnly":false},"createdAt":1799371552786,"changedAt":1799371552786,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799371552809.02},"_rev":"1-vhderlmyim"}');
COMMIT;
