import * as z from 'zod';

export const calls = {
  health: {
    route: 'GET /health',
    summary: 'Answer 200 when this server can read and write, and say whether it can reach its files',
    access: 'public',
    output: z.object({ ok: z.literal(true), files: z.boolean() }),
  },
  openApi: {
    route: 'GET /openapi.json',
    summary: 'Describe every call',
    access: 'public',
    produces: 'application/json',
  },
};

export const errors = {
  bad_request: [400, 'That request could not be read.'],
  sign_in_needed: [401, 'Sign in to continue.'],
  not_allowed: [403, 'Your account is not allowed to do that.'],
  not_found: [404, 'That could not be found. It may have been removed.'],
  already_exists: [409, 'That already exists.'],
  id_reused: [409, 'That id was already used for something else.'],
  too_large: [413, 'That is too large. The limit is {{limit}}.'],
  invalid_input: [422, 'Some answers need another look.'],
  bad_json: [422, 'The body is not valid JSON.'],
  bad_upload: [422, 'Send one file as the multipart field "file".'],
  bad_cursor: [422, 'That cursor does not belong to this list.'],
  too_many_requests: [429, 'The limit is {{limit}} in {{minutes}} min. Try again in {{seconds}} s.'],
  server_fault: [500, 'Something went wrong on our side. Try again shortly.'],
  unavailable: [503, 'The service is not available just now. Try again shortly.'],

  required: [422, 'Fill this in.'],
  wrong_value: [422, 'This is not a value that we can use.'],
  not_a_number: [422, 'Enter a number.'],
  not_a_whole_number: [422, 'Enter a whole number.'],
  not_a_choice: [422, 'Choose one of: {{choices}}.'],
  too_short: [422, 'Use at least {{minimum}} characters.'],
  too_long: [422, 'Use at most {{maximum}} characters.'],
  too_few: [422, 'Add at least {{minimum}}.'],
  too_many: [422, 'Add at most {{maximum}}.'],
  too_low: [422, 'Enter {{minimum}} or more.'],
  too_high: [422, 'Enter {{maximum}} or less.'],
  bad_date: [422, 'Enter a real date, as year-month-day.'],
  bad_time: [422, 'Enter a date and time with its zone, such as 2030-05-01T18:00:00Z.'],
  bad_url: [422, 'Enter a web address that starts with http:// or https://.'],
  bad_email: [422, 'Enter an e-mail address such as name@example.org.'],
  bad_phone: [422, 'Enter the phone number with its country code, such as +44 7400 123456.'],
  contact_needed: [422, 'Enter a phone number or an e-mail address.'],
  half_a_position: [422, 'Give both latitude and longitude, or neither.'],
  unstorable_text: [422, 'This holds a character that cannot be saved.'],
};
