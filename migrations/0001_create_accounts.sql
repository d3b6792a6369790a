CREATE TABLE users (
  id text PRIMARY KEY,
  email text,
  password_hash text,
  display_name text NOT NULL,
  units text NOT NULL DEFAULT 'yd',
  handicap numeric(3, 1),
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT users_email_unique UNIQUE (email),
  CONSTRAINT users_email_lowercase CHECK (email = lower(email)),
  CONSTRAINT users_units_valid CHECK (units IN ('yd', 'm')),
  CONSTRAINT users_handicap_range CHECK (handicap BETWEEN -10 AND 54)
);

COMMENT ON COLUMN users.email IS 'Null for an account that has only a social identity';
COMMENT ON COLUMN users.handicap IS 'Typed-in handicap index; a plus handicap is negative';

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

COMMENT ON COLUMN sessions.token_hash IS 'SHA-256 of the bearer token, in hexadecimal';

CREATE TABLE social_identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  email text,
  apple_authorization jsonb,
  linked_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (provider, subject),
  CONSTRAINT social_identities_user_provider_unique UNIQUE (user_id, provider),
  CONSTRAINT social_identities_provider_valid CHECK (provider IN ('apple', 'google'))
);

COMMENT ON COLUMN social_identities.subject IS 'The sub claim of the provider''s ID tokens';
COMMENT ON COLUMN social_identities.email IS 'Shown to the user; it never selects an account';
COMMENT ON COLUMN social_identities.apple_authorization IS '{ clientId, refreshToken }, kept only to revoke it. The token is unusable without APPLE_PRIVATE_KEY';

CREATE TABLE password_resets (
  user_id text PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

COMMENT ON TABLE password_resets IS 'The latest reset code of each user, hashed like a password';

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

COMMENT ON TABLE rate_limits IS 'Counters in the layout that rate-limiter-flexible requires';
