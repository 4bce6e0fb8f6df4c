#!/bin/sh
# Xcode build phase. react-native-config builds without an error when its file is missing.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

if ! grep -Eqs "^SERVER_ORIGIN=[\"']?https://[^/ \"']+/?[\"']?\$" "$SRCROOT/../.env.production"; then
  echo "error: .env.production must set SERVER_ORIGIN to an https:// URL without a path" >&2
  exit 1
fi
