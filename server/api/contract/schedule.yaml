components:
  schemas:
    HomeSchedule:
      type: object
