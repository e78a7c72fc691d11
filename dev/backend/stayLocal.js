// Without this the Admin SDK looks for Google's metadata server. Import it before anything else.
process.env.METADATA_SERVER_DETECTION = 'none';
