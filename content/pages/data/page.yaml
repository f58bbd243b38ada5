updatedAt: 2027-01-08
