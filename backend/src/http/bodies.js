import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from '../platform/refusal.js';

// Room for a multipart body's other fields and its boundaries.
const ENVELOPE_BYTES = 2 * LIMITS.jsonBytes;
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

// Uploads go to a temporary file, so that a burst of large ones costs no memory.
function uploadReader(bytes) {
  const limits = { fileSize: bytes, files: 1, fields: 20, fieldSize: LIMITS.jsonBytes };
  const parse = promisify(multer({ dest: tmpdir(), limits, defParamCharset: 'utf8' }).single('file'));
  return async (req, res) => {
    if (Number(req.headers['content-length']) > bytes + ENVELOPE_BYTES) tooLarge(bytes);
    await parse(req, res).catch((error) => {
      if (error.syscall) throw error;
      return error.code === 'LIMIT_FILE_SIZE' ? tooLarge(bytes) : refuse('bad_upload', { field: 'file' });
    });
    const { path, originalname, size } = req.file ?? refuse('bad_upload', { field: 'file' });
    // React Native percent-encodes a file's name.
    const name = unescape(originalname);
    return { values: { ...req.body }, file: { path, name, size }, discard: () => rm(path, { force: true }) };
  };
}

/** Gives a function that reads a request's `values`, and for an upload its `file`. */
export function inputReader(call) {
  if (call.upload) return uploadReader(call.upload);
  return call.method === 'GET' ? (req) => ({ values: req.query }) : readJson;
}
