"""Stage 5: assignments with their titles, kinds, due times, weights and confidence."""
