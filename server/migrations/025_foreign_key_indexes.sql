-- These indexes serve foreign key checks. Without them, each deletion scans the referencing tables.

-- Rejecting a sign-up deletes its user.
CREATE INDEX access_events_scanned_by_index ON access_events (scanned_by) WHERE scanned_by IS NOT NULL;
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);
CREATE INDEX conversations_second_user_index ON conversations (second_user_id);
CREATE INDEX key_cards_user_index ON key_cards (user_id);
CREATE INDEX packages_collector_index ON packages (collector_id);
CREATE INDEX packages_logged_by_index ON packages (logged_by);
CREATE INDEX packages_released_by_index ON packages (released_by);
CREATE INDEX payments_payer_index ON payments (payer_id);
CREATE INDEX poll_voters_user_index ON poll_voters (user_id);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE INDEX request_history_changed_by_index ON request_history (changed_by);
CREATE INDEX service_requests_assignee_index ON service_requests (assignee_id, closed_at);
CREATE INDEX service_requests_created_by_index ON service_requests (created_by);
CREATE INDEX update_reads_user_index ON update_reads (user_id);
CREATE INDEX updates_author_index ON updates (author_id);
CREATE INDEX visitors_checked_in_by_index ON visitors (checked_in_by);

-- A manager can delete an unused unit.
CREATE INDEX account_entries_unit_index ON account_entries (unit_id);
CREATE INDEX bookings_unit_index ON bookings (unit_id);
CREATE INDEX payments_unit_index ON payments (unit_id);
CREATE INDEX visitors_unit_index ON visitors (unit_id);
