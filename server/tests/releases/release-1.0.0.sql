-- Rows as release 1.0.0 stores them. Never edit this file; add one for each release that changes the schema.
insert into users (id, auth_subject, display_name, role, number_held_since, last_active_at, created_at)
values ('7c0e4a52-1f0b-4d0c-8a55-0d3f6a9b1c01', '+14155550188', 'Rosa', 'user', '2027-01-01', '2027-01-10', '2027-01-01');

insert into spam_reports (reporter_id, reporter_hash, number, category, note, created_at, received_at)
values ('7c0e4a52-1f0b-4d0c-8a55-0d3f6a9b1c01', 'hash', '+12025550173', 'scam', 'Asked for a PIN', '2027-01-10', '2027-01-10');

insert into complaints (number, series, created_at, category, count) values ('+12025550173', 0, '2026-12-20', 'ads', 6);

-- The counts have expired, so a lookup recounts them from the two tables above.
insert into number_reputations (number, report_count, recent_reporter_count, scam_count, ads_count, loan_count, survey_count, other_count, updated_at, expires_at)
values ('+12025550173', 7, 1, 1, 6, 0, 0, 0, '2027-01-10', '2027-01-17');

insert into businesses (name, search_name, t9_name, number, category, address, lat, lon, verified, updated_at)
values ('Harbor Dental', ' harbor dental', ' 427267336825 336825', '+14155550126', 'dentist', '12 Ferry Lane', 37.79, -122.39, true, '2027-01-01');
