BEGIN TRANSACTION;
CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    json TEXT NOT NULL
  );
INSERT INTO "documents" VALUES('48ca26fc-3a27-4626-8698-cde70eaee88e',0,1799370876161.02,'{"id":"48ca26fc-3a27-4626-8698-cde70eaee88e","name":"Tokyo condos","value":{"category":"01","period":{"from":8097,"to":8104},"types":["condominium"],"floorPlans":["2LDK"],"structures":[],"uses":[],"zones":[],"priceMin":null,"priceMax":50000000,"landAreaMin":null,"landAreaMax":null,"floorAreaMin":null,"floorAreaMax":null,"ageMin":null,"ageMax":null,"roadWidthMin":null,"marketOnly":false},"createdAt":1799370876153,"changedAt":1799370876153,"_deleted":false,"_attachments":{},"_meta":{"lwt":1799370876161.02},"_rev":"1-khktymujxy"}');
COMMIT;
