package demo

import "net/http"

// markOldNotificationsRead leaves only the notifications of yesterday and today unread.
func (s *seeder) markOldNotificationsRead() {
	for memberKey := range s.authSessionIDs {
		s.send(memberKey, s.now, http.MethodPost, "/notifications/read-all", object{"until": s.getTime(-1, 0, 0)})
	}
}
