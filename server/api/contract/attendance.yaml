components:
  schemas:
    HomeAttendance:
      type: object
