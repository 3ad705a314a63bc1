"""Weekly class sessions, office hours and the days on which they do not meet."""
