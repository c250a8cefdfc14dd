version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - nilnil
    - nolintlint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      forbid:
        - pattern: ^time\.Now$
          msg: read the injected clock
    misspell:
      ignore-rules: [cancelled]
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/apitest/**']
          deny:
            - pkg: classtally/server/dev
              desc: the release builds without dev/
        # Imports run downwards through the layers in docs/architecture.md.
        base:
          files:
            [
              '**/internal/{average,calendar,clock,collection,database,idempotency,job,mail,money,optional,paging,phone,problem,schedule}/**',
              '!$test',
            ]
          deny:
            - pkg: classtally/server/internal/access
            - pkg: classtally/server/internal/audit
            - pkg: classtally/server/internal/notification
            - pkg: classtally/server/internal/realtime
            - pkg: classtally/server/internal/billing
            - pkg: classtally/server/internal/lesson
            - pkg: classtally/server/internal/activity
            - pkg: classtally/server/internal/auth
            - pkg: classtally/server/internal/course
            - pkg: classtally/server/internal/exam
            - pkg: classtally/server/internal/finance
            - pkg: classtally/server/internal/progress
            - pkg: classtally/server/internal/salary
            - pkg: classtally/server/internal/statement
            - pkg: classtally/server/internal/syllabus
            - pkg: classtally/server/internal/accesscode
            - pkg: classtally/server/internal/dashboard
            - pkg: classtally/server/internal/group
            - pkg: classtally/server/internal/importer
            - pkg: classtally/server/internal/portal
            - pkg: classtally/server/internal/report
            - pkg: classtally/server/internal/student
            - pkg: classtally/server/internal/teacher
            - pkg: classtally/server/internal/httpapi
            - pkg: classtally/server/internal/app
        support:
          files: ['**/internal/{access,audit,notification,realtime}/**', '!$test']
          deny:
            - pkg: classtally/server/internal/billing
            - pkg: classtally/server/internal/lesson
            - pkg: classtally/server/internal/activity
            - pkg: classtally/server/internal/auth
            - pkg: classtally/server/internal/course
            - pkg: classtally/server/internal/exam
            - pkg: classtally/server/internal/finance
            - pkg: classtally/server/internal/progress
            - pkg: classtally/server/internal/salary
            - pkg: classtally/server/internal/statement
            - pkg: classtally/server/internal/syllabus
            - pkg: classtally/server/internal/accesscode
            - pkg: classtally/server/internal/dashboard
            - pkg: classtally/server/internal/group
            - pkg: classtally/server/internal/importer
            - pkg: classtally/server/internal/portal
            - pkg: classtally/server/internal/report
            - pkg: classtally/server/internal/student
            - pkg: classtally/server/internal/teacher
            - pkg: classtally/server/internal/httpapi
            - pkg: classtally/server/internal/app
        core:
          files: ['**/internal/{billing,lesson}/**', '!$test']
          deny:
            - pkg: classtally/server/internal/activity
            - pkg: classtally/server/internal/auth
            - pkg: classtally/server/internal/course
            - pkg: classtally/server/internal/exam
            - pkg: classtally/server/internal/finance
            - pkg: classtally/server/internal/progress
            - pkg: classtally/server/internal/salary
            - pkg: classtally/server/internal/statement
            - pkg: classtally/server/internal/syllabus
            - pkg: classtally/server/internal/accesscode
            - pkg: classtally/server/internal/dashboard
            - pkg: classtally/server/internal/group
            - pkg: classtally/server/internal/importer
            - pkg: classtally/server/internal/portal
            - pkg: classtally/server/internal/report
            - pkg: classtally/server/internal/student
            - pkg: classtally/server/internal/teacher
            - pkg: classtally/server/internal/httpapi
            - pkg: classtally/server/internal/app
        records:
          files:
            [
              '**/internal/{activity,auth,course,exam,finance,progress,salary,statement,syllabus}/**',
              '!$test',
            ]
          deny:
            - pkg: classtally/server/internal/accesscode
            - pkg: classtally/server/internal/dashboard
            - pkg: classtally/server/internal/group
            - pkg: classtally/server/internal/importer
            - pkg: classtally/server/internal/portal
            - pkg: classtally/server/internal/report
            - pkg: classtally/server/internal/student
            - pkg: classtally/server/internal/teacher
            - pkg: classtally/server/internal/httpapi
            - pkg: classtally/server/internal/app
        features:
          files:
            [
              '**/internal/{accesscode,dashboard,group,importer,portal,report,student,teacher}/**',
              '!$test',
            ]
          deny:
            - pkg: classtally/server/internal/httpapi
            - pkg: classtally/server/internal/app
  exclusions:
    generated: lax
    presets: [std-error-handling]
    rules:
      - path: (_test\.go|^dev/|^internal/(clock|httpapi|realtime)/)
        linters: [forbidigo]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [classtally/server]
