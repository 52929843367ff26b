# Example Prometheus alert rules. They assume one scrape job named "pylon" that covers every replica.
groups:
  - name: pylon
    rules:
      - alert: PylonReplicaDown
        expr: up{job="pylon"} == 0
        for: 2m
        labels: { severity: warning }
        annotations: { summary: '{{ $labels.instance }} does not answer scrapes' }

      - alert: PylonPollerCountWrong
        expr: (sum(pylon_poller) or vector(0)) != 1
        for: 1m
        labels: { severity: critical }
        annotations: { summary: '{{ $value }} replicas poll WMATA; check their connections to PostgreSQL' }

      # Silent overnight and around the first and last trains, when an empty feed is no emergency.
      - alert: PylonPositionsStale
        expr: >-
          pylon_feed_age_seconds{feed="train-positions"} > 60 unless on (instance)
          (sum by (instance) (pylon_scheduled_trains) < 10 and on (instance) pylon_timetable_remaining_days > 0)
        for: 2m
        labels: { severity: critical }
        annotations: { summary: '{{ $labels.instance }} serves scheduled trains only' }

      - alert: PylonIncidentsStale
        expr: pylon_feed_age_seconds{feed!="train-positions"} > 300
        for: 2m
        labels: { severity: warning }
        annotations: { summary: '{{ $labels.feed }} on {{ $labels.instance }} is over 5 minutes old' }

      - alert: PylonApiKeyRefused
        expr: sum by (status) (increase(pylon_feed_errors_total{status=~"401|403"}[15m])) > 0
        labels: { severity: critical }
        annotations: { summary: 'WMATA answers {{ $labels.status }}: 401 is an invalid key, 403 an exhausted quota' }

      - alert: PylonFeedFailing
        expr: >-
          sum by (feed) (rate(pylon_feed_errors_total[15m]))
          / sum by (feed) (rate(pylon_quota_requests_total[15m])) > 0.5
        for: 15m
        labels: { severity: warning }
        annotations: { summary: 'Most polls of {{ $labels.feed }} fail; see "Poll failed" in the log' }

      - alert: PylonQuotaNearlyUsed
        expr: sum(increase(pylon_quota_requests_total[1d])) > 40000
        labels: { severity: warning }
        annotations: { summary: 'Over 40,000 of the 50,000 daily requests are used' }

      - alert: PylonRowsDropped
        expr: sum by (feed) (increase(pylon_feed_dropped_rows_total[15m])) > 0
        for: 1h
        labels: { severity: warning }
        annotations: { summary: '{{ $labels.feed }} keeps sending malformed rows; its format may have changed' }

      - alert: PylonTimetableExpiring
        expr: min(pylon_timetable_remaining_days) < 3
        for: 1h
        labels: { severity: warning }
        annotations: { summary: 'The GTFS feed covers only {{ $value }} more days' }

      # Also fires for a GTFS route whose line code the server does not know.
      - alert: PylonLineWithoutTrains
        expr: max by (line) (pylon_trains) == 0 and max by (line) (pylon_scheduled_trains) >= 3
        for: 15m
        labels: { severity: warning }
        annotations: { summary: 'No {{ $labels.line }} train is tracked although the timetable has several' }

      - alert: PylonPredictionErrorHigh
        expr: >-
          sum(increase(pylon_predictions_within_tolerance_total{predictor="pylon"}[1h]))
          / (sum(increase(pylon_prediction_error_seconds_count{predictor="pylon"}[1h])) > 1000) < 0.8
        for: 30m
        labels: { severity: warning }
        annotations: { summary: 'Only {{ $value | humanizePercentage }} of predictions are within tolerance' }

      - alert: PylonServerErrors
        expr: sum by (route) (rate(pylon_http_request_duration_seconds_count{status="500"}[5m])) > 0
        for: 5m
        labels: { severity: critical }
        annotations: { summary: '{{ $labels.route }} answers 500' }

      - alert: PylonRegistrationsFailing
        expr: sum(rate(pylon_http_request_duration_seconds_count{route="/devices/:deviceId",status="503"}[5m])) > 0
        for: 10m
        labels: { severity: warning }
        annotations: { summary: 'PostgreSQL is unreachable, or device_registrations is full' }

      - alert: PylonRidersRateLimited
        expr: >-
          sum(rate(pylon_http_request_duration_seconds_count{status="429"}[5m]))
          / sum(rate(pylon_http_request_duration_seconds_count[5m])) > 0.01
        for: 10m
        labels: { severity: warning }
        annotations: { summary: 'Over 1% of requests are rate limited; check TRUST_PROXY' }

      # Request latency omits the time that a request waits for the event loop, so it does not show overload.
      - alert: PylonReplicaOverloaded
        expr: rate(process_cpu_seconds_total{job="pylon"}[5m]) > 0.7
        for: 10m
        labels: { severity: warning }
        annotations: { summary: '{{ $labels.instance }} uses over 70% of a core; add a replica' }
