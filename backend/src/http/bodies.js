import { rm } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import { callbackify, promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from '../platform/refusal.js';
import { newUploadName, openUploadFolder } from '../platform/uploads.js';

// Room for a multipart body's other fields and its boundaries.
const ENVELOPE_BYTES = 2 * LIMITS.jsonBytes;
const MEMBERS_FIELD_BYTES = 32 * 1024;
const UPLOADING_BYTES_PER_ACCOUNT = 2 ** 30;
// So that small uploads count too.
const LEAST_UPLOAD_BYTES = 2 ** 22;
const parseJson = promisify(express.json({ limit: LIMITS.jsonBytes, type: () => true }));

function tooLarge(bytes) {
  const kilobytes = bytes / 1024;
  refuse('too_large', { values: { limit: kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB` } });
}

async function readJson(req, res) {
  await parseJson(req, res).catch((error) =>
    error.status === 413 ? tooLarge(LIMITS.jsonBytes) : refuse('bad_json'),
  );
  return { values: req.body ?? {} };
}

const uploadingBytes = new Map();

/** Counts an upload against what one account may have under way. Gives the function that frees it. */
function reserveRoom(user, bytes) {
  function add(change) {
    const total = (uploadingBytes.get(user.id) ?? 0) + change;
    if (total > UPLOADING_BYTES_PER_ACCOUNT) refuse('too_many_uploads');
    return total ? uploadingBytes.set(user.id, total) : uploadingBytes.delete(user.id);
  }
  add(bytes);
  return () => add(-bytes);
}

// A file goes to disk as it arrives. The other fields wait in memory for as long as it takes, so they are kept small.
function uploadReader({ upload: bytes, access }, config) {
  const fieldSize = access === 'user' ? MEMBERS_FIELD_BYTES : LIMITS.jsonBytes;
  const limits = { fileSize: bytes, files: 1, fields: 10, fieldSize };
  const storage = multer.diskStorage({
    destination: callbackify(() => openUploadFolder(config)),
    filename: (_req, _file, done) => done(null, newUploadName()),
  });
  const parse = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));

  async function receive(req, res) {
    await parse(req, res).catch((error) => {
      if (error.syscall) throw error;
      const limit = { LIMIT_FILE_SIZE: bytes, LIMIT_FIELD_VALUE: fieldSize }[error.code];
      return limit ? tooLarge(limit) : refuse('bad_upload', { field: 'file' });
    });
    const { path, originalname, size } = req.file ?? refuse('bad_upload', { field: 'file' });
    // React Native percent-encodes a file's name.
    return { path, name: unescape(originalname), size };
  }

  return async (req, res, user) => {
    const length = Number(req.headers['content-length'] ?? bytes);
    if (length > bytes + ENVELOPE_BYTES) tooLarge(bytes);
    const freeRoom = reserveRoom(user, Math.max(length, LEAST_UPLOAD_BYTES));
    const file = await receive(req, res).catch((error) => {
      freeRoom();
      throw error;
    });
    return { values: { ...req.body }, file, discard: () => rm(file.path, { force: true }).finally(freeRoom) };
  };
}

/** Gives a function that reads a request's `values`, and for an upload its `file`. */
export function inputReader(call, config) {
  if (call.upload) return uploadReader(call, config);
  return call.method === 'GET' ? (req) => ({ values: req.query }) : readJson;
}
