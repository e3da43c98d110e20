package demo

import "net/http"

// demoTask is an open task. Its due date is dueDayOffset days from today.
type demoTask struct {
	title, memberKey, status string
	dueDayOffset             int
}

// demoDoneTask is a task that memberKey has finished.
type demoDoneTask struct{ title, memberKey string }

type demoProject struct {
	key, name, customerKey, status, budget string
	startDayOffset, deadlineDayOffset      int
	doneTasks                              []demoDoneTask
	openTasks                              []demoTask
}

var demoProjects = []demoProject{
	{
		key: "riverside", name: "Riverside Apartments", customerKey: "harbour", status: "active", budget: "48000",
		startDayOffset: -70, deadlineDayOffset: 46,
		doneTasks: []demoDoneTask{
			{"Put up site hoarding", "marcus"}, {"Dig foundations", "jonas"}, {"Lay drainage", "tom"},
			{"Pour ground slab", "marcus"}, {"Fix level 1 rebar", "jonas"}, {"Pour level 1 slab", "marcus"},
			{"Strip level 1 formwork", "marcus"}, {"Raise scaffold to level 3", "tom"}, {"Fix level 2 rebar", "jonas"},
			{"Pour level 2 slab", "marcus"}, {"Block up lift shaft", "jonas"}, {"Set level 3 formwork", "marcus"},
		},
		openTasks: []demoTask{
			{"Strip level 2 formwork", "marcus", "doing", 0}, {"Fix level 3 rebar", "jonas", "doing", 2},
			{"Pour level 3 slab", "marcus", "todo", 3}, {"Install stair flights", "tom", "todo", 11},
		},
	},
	{
		key: "oakfield", name: "Oakfield School roof", customerKey: "oakfield", status: "active", budget: "26500",
		startDayOffset: -28, deadlineDayOffset: 18,
		doneTasks: []demoDoneTask{
			{"Fence off the playground", "aisha"}, {"Erect edge protection", "marcus"},
			{"Strip old felt", "aisha"}, {"Replace rotten decking", "sofia"},
		},
		openTasks: []demoTask{
			{"Lay insulation boards", "aisha", "doing", 1}, {"Fit roof lights", "sofia", "todo", 7},
			{"Weld the membrane", "aisha", "todo", 9}, {"Dress lead flashings", "ravi", "todo", 11},
			{"Hang new gutters", "ravi", "todo", 15}, {"Flood test and hand over", "elena", "todo", 18},
		},
	},
	{
		key: "milllane", name: "Mill Lane Warehouse", customerKey: "brandt", status: "active", budget: "31000",
		startDayOffset: -84, deadlineDayOffset: -3,
		doneTasks: []demoDoneTask{
			{"Break out old floor", "liam"}, {"Cast pad footings", "priya"}, {"Erect steel frame", "priya"},
			{"Fix roof sheets", "priya"}, {"Clad north wall", "liam"}, {"Clad south wall", "priya"},
			{"Power-float the floor", "priya"}, {"Hang roller doors", "priya"}, {"Paint bay markings", "priya"},
		},
		openTasks: []demoTask{{"Finish the loading dock", "priya", "doing", -3}},
	},
	{
		key: "quayside", name: "Quayside Townhouses", customerKey: "harbour", status: "planned", budget: "120000",
		startDayOffset: 21, deadlineDayOffset: 200,
		openTasks: []demoTask{
			{"Book the ground survey", "elena", "todo", 4}, {"Apply for the road closure", "elena", "todo", 8},
			{"Order site cabins", "elena", "todo", 14}, {"Agree the delivery route", "elena", "todo", 16},
			{"Set out the plots", "elena", "todo", 22}, {"Connect water and power", "elena", "todo", 25},
		},
	},
	{
		key: "elmcourt", name: "Elm Court balconies", customerKey: "elmcourt", status: "on_hold",
		startDayOffset: -35, deadlineDayOffset: 220,
		doneTasks: []demoDoneTask{{"Survey all twelve balconies", "owen"}},
		openTasks: []demoTask{{"Repair spalled concrete", "owen", "todo", 60}, {"Fit new railings", "nina", "todo", 90}},
	},
	{
		key: "brandtoffice", name: "Brandt office fit-out", customerKey: "brandt", status: "done", budget: "9500",
		startDayOffset: -95, deadlineDayOffset: -30,
		doneTasks: []demoDoneTask{
			{"Build stud partitions", "priya"}, {"Fit suspended ceiling", "marcus"},
			{"Lay carpet tiles", "marcus"}, {"Clear the snag list", "marcus"},
		},
	},
	{
		key: "yardfence", name: "Main yard fencing", status: "archived", startDayOffset: -99, deadlineDayOffset: -80,
		doneTasks: []demoDoneTask{{"Set fence posts", "tom"}, {"Hang the gate", "priya"}},
	},
}

func (s *seeder) seedProjects() {
	for _, project := range demoProjects {
		s.seedProject(project)
	}
}

// seedProject spreads the done tasks evenly between the start date and yesterday or the deadline.
func (s *seeder) seedProject(project demoProject) {
	projectID := NewID("project", project.key)
	createdAt := s.getTime(min(project.startDayOffset, -7), 8, 0)
	body := object{
		"id": projectID, "name": project.name,
		"startDate": s.today.AddDays(project.startDayOffset), "deadline": s.today.AddDays(project.deadlineDayOffset),
	}
	if project.customerKey != "" {
		body["customerId"] = NewID("customer", project.customerKey)
	}
	if project.budget != "" {
		body["budget"] = project.budget
	}
	s.send("elena", createdAt, http.MethodPost, "/projects", body)

	elapsedDayCount := min(project.deadlineDayOffset, -1) - project.startDayOffset
	for index, task := range project.doneTasks {
		dayOffset := project.startDayOffset + elapsedDayCount*(index+1)/len(project.doneTasks)
		s.send(task.memberKey, s.getTime(dayOffset, 14, 3*index), http.MethodPost, "/tasks", object{
			"projectId": projectID, "title": task.title, "assigneeId": NewID("member", task.memberKey), "status": "done",
		})
	}
	for _, task := range project.openTasks {
		s.send("elena", s.getTime(-5, 9, 30), http.MethodPost, "/tasks", object{
			"projectId": projectID, "title": task.title, "assigneeId": NewID("member", task.memberKey),
			"status": task.status, "dueDate": s.today.AddDays(task.dueDayOffset),
		})
	}
	s.send("elena", s.now, http.MethodPatch, "/projects/"+projectID.String(), object{"status": project.status})
}
