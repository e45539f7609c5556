CREATE TABLE vendors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  category text NOT NULL,
  description text NOT NULL,
  -- Empty when the vendor offers no deal.
  deal_text text NOT NULL,
  promo_code text,
  contact_url text CHECK (contact_url ~ '^(https?://|tel:|mailto:)'),
  -- Only managers see an inactive vendor.
  active boolean NOT NULL
);

CREATE INDEX vendors_category_index ON vendors (category);
