CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  urgent boolean NOT NULL DEFAULT false,
  target_type text,
  target_id uuid,
  -- The user whose name or words the text holds. Deleting that account deletes the notification.
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX notifications_target_index ON notifications (target_id);
CREATE INDEX notifications_actor_index ON notifications (actor_id);

CREATE TABLE notification_recipients (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- False when the recipient had muted the category.
  should_alert boolean NOT NULL,
  -- Copied from the notification so that one index orders an inbox.
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (notification_id, user_id)
);

CREATE INDEX notification_recipients_inbox_index
  ON notification_recipients (user_id, created_at, notification_id);
CREATE INDEX notification_recipients_unread_index ON notification_recipients (user_id) WHERE read_at IS NULL;
