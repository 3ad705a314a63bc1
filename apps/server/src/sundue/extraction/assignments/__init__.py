"""Stage 4: assignments with their titles, kinds, due times, weights and confidence."""
