// `*_at` columns hold epoch milliseconds, and date columns hold YYYY-MM-DD.
// The foreign key of `sets` is deferred so that `insertRows` needs no statement journal.
export const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT,
    sort_order INTEGER,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE exercises (
    id TEXT PRIMARY KEY,
    category_id TEXT,
    name TEXT,
    steps_json TEXT,
    primary_muscles_json TEXT,
    secondary_muscles_json TEXT,
    equipment_json TEXT,
    count_mode TEXT CHECK (count_mode IN ('reps', 'seconds')),
    is_unilateral INTEGER,
    reps INTEGER,
    speed_sec REAL,
    rest_sec INTEGER,
    sets INTEGER,
    picture_file_name TEXT,
    sort_order INTEGER,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    ended_at INTEGER,
    custom_name TEXT,
    notes TEXT NOT NULL DEFAULT '',
    status TEXT NOT NULL CHECK (status IN ('active', 'finished')),
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX workouts_single_active ON workouts (status) WHERE status = 'active';
  CREATE INDEX workouts_by_date ON workouts (local_date, started_at, id);

  CREATE TABLE sets (
    id TEXT PRIMARY KEY,
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    exercise_id TEXT,
    exercise_name TEXT NOT NULL,
    set_index INTEGER NOT NULL,
    count_mode TEXT NOT NULL CHECK (count_mode IN ('reps', 'seconds')),
    reps_target INTEGER NOT NULL,
    reps_done INTEGER NOT NULL,
    second_side_reps_done INTEGER,
    load_kg REAL,
    tempo_sec REAL NOT NULL,
    work_sec INTEGER NOT NULL,
    rest_sec INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    local_date TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sets_by_workout ON sets (workout_id, ended_at);
  CREATE INDEX sets_by_exercise ON sets (exercise_id, ended_at);
  CREATE INDEX sets_by_date ON sets (local_date);
  CREATE INDEX sets_by_rank ON sets (
    exercise_id, count_mode, load_kg DESC, reps_done + IFNULL(second_side_reps_done, 0) DESC, ended_at
  );

  CREATE TABLE live_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    state_json TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE weights (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    kg REAL NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX weights_by_date ON weights (date, updated_at);

  CREATE TABLE heights (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    cm REAL NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE shapes (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    sex TEXT NOT NULL CHECK (sex IN ('m', 'f')),
    shape_index INTEGER NOT NULL,
    body_fat_pct REAL NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT
`;
