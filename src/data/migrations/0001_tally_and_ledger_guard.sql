INSERT INTO panel_tally (status, count) VALUES ('Marked', 0), ('Cut', 0), ('Sewn', 0);
--> statement-breakpoint
CREATE TRIGGER tally_insert AFTER INSERT ON panels BEGIN
	UPDATE panel_tally SET count = count + 1 WHERE status = new.status;
END;
--> statement-breakpoint
CREATE TRIGGER tally_delete AFTER DELETE ON panels BEGIN
	UPDATE panel_tally SET count = count - 1 WHERE status = old.status;
END;
--> statement-breakpoint
CREATE TRIGGER tally_move AFTER UPDATE OF status ON panels BEGIN
	UPDATE panel_tally SET count = count + (status = new.status) - (status = old.status);
END;
--> statement-breakpoint
CREATE TRIGGER entries_never_edited BEFORE UPDATE ON yardage_adjustments BEGIN
	SELECT RAISE(ABORT, 'Ledger entries are never edited');
END;
