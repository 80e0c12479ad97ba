version: '2'
run:
  build-tags: [kannel]
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
  exclusions:
    presets: [std-error-handling]
    rules:
      # These start local processes, read their own files and use seeded random numbers.
      - path: (_test\.go|^(bench|dev|test)/)
        linters: [gosec]
formatters:
  enable: [gofumpt, golines]
  settings:
    gofumpt:
      module-path: pawhail/server
    golines:
      max-len: 120
